import { z } from "zod";

export const balloonSchema = z.object({
  id: z.string(),
  name: z.string(),
  registration: z.string(),
  volumeM3: z.number(),
  emptyWeightKg: z.number(),
  maxEnvelopeTempC: z.number(),
  maxTakeoffMassKg: z.number().nullable(),
  burners: z.int(),
  tanks: z.int(),
  createdAt: z.number(),
});

export type Balloon = z.infer<typeof balloonSchema>;

export const VOLUME_M3 = { min: 500, max: 20_000 } as const;
