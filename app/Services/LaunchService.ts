export type LaunchService = object;
