import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {ContentColumn, useBottomInset} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useDraftForm, useDrafts} from '../../../state/useDraftForm';
import {createThemedStyles, getBarShadow, fontFamilies, MIN_TOUCH_SIZE, spacing, useTheme} from '../../../theme';
import {useAccount} from '../../account/accountStore';
import {AttachmentField} from './AttachmentField';
import {replySchema} from './postSchemas';
import {useQueuePost} from './useQueuePost';

const MAX_INPUT_HEIGHT = 132;
// The bar does not scroll, and has to fit above the keyboard.
const MAX_FONT_SCALE = 1.3;

const getReplyDraftId = (threadId) => `reply:${threadId}`;

function ReplyForm({threadId, canSend, onQueued}) {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const styles = useStyles();
  const [isChoosingImage, setIsChoosingImage] = useState(false);
  const {form, clearDraft} = useDraftForm(getReplyDraftId(threadId), {
    schema: replySchema,
    defaultValues: {body: '', image: null},
  });
  const {field, fieldState} = useController({control: form.control, name: 'body'});
  const {queuePost, isPending, rulesSheet} = useQueuePost((entry) => {
    clearDraft();
    onQueued(entry);
  });

  return (
    <>
      <AttachmentField
        control={form.control}
        isChoosing={isChoosingImage}
        onChoosingEnd={() => setIsChoosingImage(false)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      />
      <View style={styles.row}>
        <IconButton
          icon="image-plus-outline"
          color="primary"
          label={t('community.image.attach')}
          onPress={() => setIsChoosingImage(true)}
          style={styles.attach}
        />
        <TextInput
          ref={field.ref}
          multiline
          aria-label={t('community.compose.reply')}
          placeholder={t('community.compose.reply')}
          value={field.value}
          onChangeText={field.onChange}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, field.value === '' && styles.emptyInput]}
        />
        <IconButton
          icon="send"
          size={20}
          color="onPrimary"
          label={t('community.compose.sendReply')}
          disabled={isPending || !canSend}
          onPress={form.handleSubmit((values) => queuePost({kind: 'post', payload: {threadId, ...values}}))}
          style={styles.send}
        />
      </View>
      {fieldState.error ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('community.compose.reminder')}
        </Text>
      )}
      {rulesSheet}
    </>
  );
}

function ReplyBarContent({thread, onQueued}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, isSignedIn} = useAccount();
  const [drafts] = useDrafts();
  const lockedNotice = <Notice icon="lock-outline" message={t('community.thread.lockedNotice')} />;
  if (!isSignedIn) {
    const openSignIn = () => navigation.navigate('SignIn', {reason: t('community.compose.signInReason')});
    return thread.locked ? lockedNotice : <Button label={t('community.compose.signInToReply')} onPress={openSignIn} />;
  }
  const canSend = !thread.locked && !user.isSuspended;
  // A draft that can no longer be sent stays in the form, where it can be copied or cleared.
  const hasForm = canSend || getReplyDraftId(thread.id) in drafts;
  return (
    <>
      {thread.locked && lockedNotice}
      {user.isSuspended && !thread.locked && <Notice tone="warning" message={t('community.compose.suspended')} />}
      {hasForm && <ReplyForm key={user.id} threadId={thread.id} canSend={canSend} onQueued={onQueued} />}
    </>
  );
}

/** The reply form at the bottom of a thread, or the reason why the user cannot reply. */
export function ReplyBar(props) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), 10);
  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <ContentColumn style={styles.column}>
        <ReplyBarContent {...props} />
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {paddingTop: 10, backgroundColor: colors.surface, boxShadow: getBarShadow(colors)},
  column: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  attach: {marginLeft: -10},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 22,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: {height: MIN_TOUCH_SIZE},
  send: {marginLeft: 10, backgroundColor: colors.primary},
}));
