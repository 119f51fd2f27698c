import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useSystemActions} from '../../../components/useSystemActions';
import {formatDate} from '../../../format/dates';
import {useServices} from '../../../services/ServicesContext';
import {radii} from '../../../theme';

const MAX_CODE_SIZE = 260;
const MAX_CODE_WINDOW_FRACTION = 0.35;
const QUIET_ZONE_FRACTION = 0.11;

/** A ShareLink as a QR code, black on white in either theme, with its expiry and the ways to send it. */
export function ShareLinkSheet({link: {url, itemTitle, expiresAt}, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.share'});
  const {clipboard} = useServices();
  const {shareText} = useSystemActions();
  const codeSize = Math.min(MAX_CODE_SIZE, Math.round(useWindowDimensions().height * MAX_CODE_WINDOW_FRACTION));
  // The button reports its own outcome, because a snackbar could cover the QR code.
  const [copyLabelKey, setCopyLabelKey] = useState('copy');
  const date = formatDate(expiresAt);

  function copyLink() {
    clipboard.writeText(url).then(
      () => setCopyLabelKey('copied'),
      () => setCopyLabelKey('copyFailed'),
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant="tonal" label={t(copyLabelKey)} onPress={copyLink} />
      <Button
        icon="share-variant-outline"
        label={t('send')}
        onPress={() => shareText({title: itemTitle, message: t('message', {itemTitle, url, date})})}
      />
    </ButtonRow>
  );
  return (
    <Sheet isVisible title={itemTitle} onClose={onClose} footer={footer}>
      <View accessible role="img" aria-label={t('code')} style={styles.code}>
        <QRCode value={url} size={codeSize} quietZone={codeSize * QUIET_ZONE_FRACTION} />
      </View>
      <Text align="center">{t('scanHint')}</Text>
      <Badge tone="primary" icon="clock-outline" label={t('expiry', {date})} style={styles.expiry} />
      <Text selectable variant="caption" color="muted" align="center">
        {url}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden'},
  expiry: {alignSelf: 'center'},
});
