import { z } from "zod";

const latitude = z.number().min(-90).max(90);

export const boundsSchema = z.tuple([z.number(), latitude, z.number(), latitude]);
