// The package has no types. These describe it with patches/ applied.
declare module 'react-native-share-menu' {
  /** Receives `null` for an intent that is not a share. */
  type ShareCallback = (
    share: import('../incomingShares').IncomingShare | null,
  ) => void;

  const ShareMenu: {
    getInitialShare: (callback: ShareCallback) => void;
    addNewShareListener: (callback: ShareCallback) => { remove: () => void };
    returnToSender: () => void;
  };
  export default ShareMenu;
}
