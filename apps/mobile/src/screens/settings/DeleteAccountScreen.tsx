import {
  DELETE_CONFIRMATION,
  deleteAccountRequestSchema,
} from '@tuckaway/contract';
import { useState } from 'react';
import { useAccount } from '../../api/account';
import { toRequestError } from '../../api/requestError';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import TextField from '../../components/TextField';
import { deleteAccount } from '../../session/deleteAccount';
import { useAppDispatch } from '../../store/hooks';
import DeletionConsequences from './DeletionConsequences';

export default function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const email = useAccount().data?.email;
  const [text, setText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { data: request } = deleteAccountRequestSchema.safeParse({
    confirmation: text.trim().toUpperCase(),
  });

  async function submitRequest() {
    if (!request) return;
    setErrorMessage(undefined);
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount(request));
    } catch (error) {
      setErrorMessage(toRequestError(error).message);
      setIsDeleting(false);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={
        <>
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
          <TextField
            label={`Type ${DELETE_CONFIRMATION} to confirm`}
            value={text}
            onChangeText={setText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Button
            variant="destructive"
            label="Delete my account"
            isDisabled={!request}
            isLoading={isDeleting}
            onPress={() => void submitRequest()}
          />
        </>
      }
    >
      <ScreenIntroduction>
        This deletes your account{email ? ` (${email})` : ''} for good. It can't
        be undone.
      </ScreenIntroduction>
      <DeletionConsequences />
    </Screen>
  );
}
