import { create } from 'zustand';

export interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
}

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface OpenDialog extends DialogText {
  choices: DialogChoice<unknown>[];
  /** Closes the dialog with the choice at `index`, or as cancelled for null. */
  close: (index: number | null) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>()(() => ({ dialog: null }));

/** Opens the in-app dialog. Resolves with the chosen value, or with null when it is cancelled. */
export function requestChoice<Value>(options: DialogText & { choices: DialogChoice<Value>[] }): Promise<Value | null> {
  useDialogStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function close(index: number | null) {
      useDialogStore.setState({ dialog: null });
      resolve(index === null ? null : (options.choices[index]?.value ?? null));
    }
    useDialogStore.setState({ dialog: { ...options, close } });
  });
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  return (await requestChoice({ ...text, choices: [{ value: true, label: confirmLabel, variant }] })) === true;
}
