import Share from 'react-native-share';
import type { ShareSheet } from '../shareSheet';

export const shareSheet: ShareSheet = {
  async shareLink({ url, title }) {
    await Share.open({ url, title, subject: title, failOnCancel: false });
  },

  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
