export type AppDataService = object;
