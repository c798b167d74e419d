import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { PickedFile } from "../../types/files";

type Choice = { multiple: boolean; onPicked: (files: [PickedFile, ...PickedFile[]]) => void };

export const usePickFiles = () => {
  const { filePicker } = useRuntime();
  return useMutation({
    mutationFn: ({ multiple }: Choice) => filePicker.pick({ multiple }),
    onSuccess: ([first, ...others], { onPicked }) => first && onPicked([first, ...others]),
    meta: { failure: "That file could not be opened. Download it to the phone and try again." },
  });
};
