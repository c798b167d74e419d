import { Cancelled, type Progress } from "@crownline/core/formats/progress";
import { useMutation, type UseMutationOptions } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

const REDRAW_MS = 120;

/** A mutation that tells how far it has got and can be cancelled, which gives a null result. */
export const useLongTask = <Input, Result>(
  work: (input: Input, progress: Progress) => Promise<Result>,
  options: UseMutationOptions<Result | null, Error, Input>,
) => {
  const [done, setDone] = useState(0);
  const isCancelled = useRef(false);
  const cancel = () => void (isCancelled.current = true);
  useEffect(() => cancel, []);

  const mutationFn = async (input: Input) => {
    isCancelled.current = false;
    setDone(0);
    let drawnAt = -Infinity;
    const progress: Progress = async (fraction) => {
      if (fraction === 1 || performance.now() - drawnAt > REDRAW_MS) {
        setDone(fraction);
        await new Promise((resolve) => setTimeout(resolve));
        drawnAt = performance.now();
      }
      if (isCancelled.current) throw new Cancelled();
    };
    try {
      return await work(input, progress);
    } catch (error) {
      if (error instanceof Cancelled) return null;
      throw error;
    }
  };

  return { ...useMutation({ ...options, mutationFn }), done, cancel };
};
