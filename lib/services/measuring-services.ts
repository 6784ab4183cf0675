export type MeasuringServices = object;
