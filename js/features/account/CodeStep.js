import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/IconBadge';
import {BottomBar, ScrollContent} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {fontFamilies, spacing} from '../../theme';
import {CODE_LENGTH, parseCode} from './accountSchemas';

/** The second step of useSignInFlow. A complete code is submitted at once. */
export function CodeStep({flow}) {
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);

  function changeCode(text) {
    const nextCode = parseCode(text);
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code && !flow.isPending) {
      flow.verifyCode(nextCode);
    }
  }

  function resendCode() {
    setCode('');
    setIsResent(false);
    flow.resendCode(() => setIsResent(true));
  }

  return (
    <>
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.introduction}>
          <IconBadge icon="email-fast-outline" size={56} />
          <Text role="heading" variant="title" align="center">
            {t('account.code.title')}
          </Text>
          <Text color="muted" align="center" style={styles.address}>
            {`${t('account.code.sentTo')}\n`}
            <Text weight="semibold">{flow.mailedAddress}</Text>
          </Text>
        </View>
        <TextField
          autoFocus
          label={t('account.code.label')}
          hint={t(isResent ? 'account.code.resent' : 'account.code.hint')}
          error={flow.error && (flow.error.userMessage ?? t('common.saveFailed'))}
          value={code}
          onChangeText={changeCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectTextOnFocus
          inputStyle={styles.code}
        />
        <View style={styles.links}>
          <Button
            variant="text"
            isCompact
            label={t('account.code.resend')}
            disabled={flow.isPending}
            onPress={resendCode}
          />
          <Button
            variant="text"
            isCompact
            label={t('account.code.changeEmail')}
            disabled={flow.isPending}
            onPress={flow.returnToForm}
          />
        </View>
      </ScrollContent>
      <BottomBar>
        <Button
          label={t(flow.isNewAccount ? 'account.create' : 'account.signIn')}
          disabled={code.length < CODE_LENGTH}
          isLoading={flow.isPending}
          onPress={() => flow.verifyCode(code)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
  introduction: {alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm},
  address: {alignSelf: 'stretch'},
  code: {fontFamily: fontFamilies.bold, fontSize: 28, letterSpacing: 10, textAlign: 'center'},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
