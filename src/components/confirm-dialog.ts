export type ConfirmDialogProps = {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** The second half of a double tap must not answer the question that the first half raised. */
export const DEAF_MS = { phone: 300, browser: 500 };
