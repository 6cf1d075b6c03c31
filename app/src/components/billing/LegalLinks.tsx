import { useEffect } from 'react';
import { Linking, View } from 'react-native';
import { loadLegalLinks, useLegalLinks } from '@store/billing';
import { useNetwork } from '@store/network';
import { Button } from '../ui/button';

/** Links to the terms and the privacy policy, whose addresses are settings of the server. */
export function LegalLinks() {
  const { termsUrl, privacyUrl } = useLegalLinks();
  const online = useNetwork((state) => state.online);
  useEffect(() => {
    if (online) void loadLegalLinks();
  }, [online]);

  const link = (label: string, url: string | null) =>
    url !== null && (
      <Button
        role="link"
        variant="link"
        size="sm"
        label={label}
        onPress={() => Linking.openURL(url)}
      />
    );
  return (
    <View className="min-h-11 flex-row flex-wrap justify-center">
      {link('Terms of use', termsUrl)}
      {link('Privacy policy', privacyUrl)}
    </View>
  );
}
