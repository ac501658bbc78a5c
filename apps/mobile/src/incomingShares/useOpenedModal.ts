import { useEffect } from 'react';
import { useModal, type ModalController } from '../components/useModal';

/** Returns a modal that opens when its component mounts. */
export function useOpenedModal(): ModalController {
  const modal = useModal();
  const { open } = modal;
  useEffect(() => open(), [open]);
  return modal;
}
