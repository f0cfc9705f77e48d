export const WORKSPACES_PAYWALL_PATH = '/paywall?feature=workspaces';
