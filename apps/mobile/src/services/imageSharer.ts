export type ImageSharer = object;
