export interface PickerDialogProps {
  title: string;
  selectedId: string | null;
  /** The dialog calls `onClose` first. */
  onSelect: (choice: { id: string; name: string }) => void;
  onClose: () => void;
}
