import { Linking, Platform } from 'react-native';

import type { LinksAdapter } from '../types';

export const links: LinksAdapter = {
  async openDirections({ lat, lng }) {
    // A geo: link lets an Android driver choose among the installed navigation apps.
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    );
  },

  async callPhone(phone) {
    await Linking.openURL(`tel:${phone}`);
  },

  openAppSettings: () => Linking.openSettings(),
};
