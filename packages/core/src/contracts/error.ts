/** The body of every JSON response with a status of 400 or above. */
export interface ErrorResponse {
  error: {
    /** A stable snake_case tag, such as `invalid_request`. */
    code: string;
    message: string;
  };
}
