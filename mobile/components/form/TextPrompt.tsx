import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object, type StringSchema } from "yup";
import { ActionButton } from "../ui/ActionButton";
import { Sheet } from "../ui/Sheet";
import type { InputOptions } from "./OutlinedInput";
import { TextField } from "./TextField";

type Props = InputOptions & {
  title: string;
  label: string;
  value: string;
  rule: StringSchema<string>;
  confirmLabel?: string;
  busy: boolean;
  onSave: (text: string) => unknown;
  onClose: () => void;
};

/** A sheet that edits one line of text. */
export const TextPrompt = ({
  title,
  value,
  rule,
  confirmLabel = "Save",
  busy,
  onSave,
  onClose,
  ...input
}: Props) => {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ text: rule })),
    defaultValues: { text: value },
    mode: "onTouched",
  });
  const save = handleSubmit(({ text }) => onSave(text));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<ActionButton label={confirmLabel} busy={busy} onPress={save} />}
    >
      <TextField
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={() => save()}
        {...input}
      />
    </Sheet>
  );
};
