import { create } from 'zustand';

interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  settle(isConfirmed: boolean): void;
}

export const useConfirmationStore = create<{
  confirmation: OpenConfirmation | null;
}>(() => ({ confirmation: null }));

/** Shows a dialog and resolves to true when the user confirms it. */
export const confirmAction = (confirmation: Confirmation): Promise<boolean> =>
  new Promise(resolve => {
    useConfirmationStore.getState().confirmation?.settle(false);
    const settle = (isConfirmed: boolean): void => {
      useConfirmationStore.setState({ confirmation: null });
      resolve(isConfirmed);
    };
    useConfirmationStore.setState({
      confirmation: { ...confirmation, settle },
    });
  });
