import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Badge} from '../../components/Badge';
import {IconButton} from '../../components/IconButton';
import {BottomBar, Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConfirmDialog} from '../../components/Sheet';
import {StageLayout} from '../../components/StageLayout';
import {Text} from '../../components/Text';
import {ZoomPager} from '../../components/ZoomPager';
import {formatDateTime} from '../../format/dates';
import {showSnackbar} from '../../state/snackbarStore';
import {spacing, viewerTheme} from '../../theme';
import {PhotoEditSheet} from './PhotoEditSheet';
import {PhotoImage} from './PhotoImage';
import {deletePhoto} from './photoRepository';
import {usePhotoMutation, usePhotos} from './usePhotos';

function PhotoDetails({photo}) {
  const {t} = useTranslation();
  return (
    <BottomBar>
      <View style={styles.facts}>
        <Badge tone="primary" icon="eye-outline" label={t(`taxonomy.eyes.${photo.eye}`)} />
        <Text variant="secondary" color="muted">
          {formatDateTime(photo.takenAt)}
        </Text>
      </View>
      <ScrollView key={photo.id} tabIndex={0} style={styles.note}>
        <Text color={photo.note ? 'text' : 'muted'}>{photo.note || t('camera.photo.noNote')}</Text>
      </ScrollView>
    </BottomBar>
  );
}

export function PhotoScreen({navigation, route: {params}}) {
  const {t} = useTranslation();
  const photos = usePhotos().data ?? [];
  const [chosenIndex, setChosenIndex] = useState(null);
  const [openDialog, setOpenDialog] = useState(params.isEditing ? 'edit' : null);
  const index = Math.min(chosenIndex ?? photos.findIndex(({id}) => id === params.photoId), photos.length - 1);
  const photo = photos[index];
  const deletion = usePhotoMutation(deletePhoto, {onError: () => showSnackbar(t('camera.delete.failed'))});
  const closeDialog = () => setOpenDialog(null);

  function confirmDeletion() {
    closeDialog();
    setChosenIndex(index);
    deletion.mutate(photo, {
      onSuccess() {
        showSnackbar(t('camera.delete.done'));
        if (photos.length === 1) {
          navigation.goBack();
        }
      },
    });
  }

  function renderPage({pageIndex, frame}) {
    const label = t('camera.photo.label', {eye: t(`taxonomy.eyes.${photos[pageIndex].eye}`)});
    return <PhotoImage photo={photos[pageIndex]} label={label} contentFit="contain" style={frame} />;
  }

  return (
    <ThemeProvider theme={viewerTheme}>
      <Screen>
        {!photo && <ScreenHeader />}
        {photo && (
          <>
            <ScreenHeader title={t('camera.photo.position', {number: index + 1, total: photos.length})}>
              <IconButton icon="pencil-outline" label={t('camera.edit.title')} onPress={() => setOpenDialog('edit')} />
              <IconButton
                icon="trash-can-outline"
                label={t('camera.delete.action')}
                disabled={deletion.isPending}
                onPress={() => setOpenDialog('delete')}
              />
            </ScreenHeader>
            <StageLayout
              stage={
                <ZoomPager
                  pageCount={photos.length}
                  index={index}
                  onIndexChange={setChosenIndex}
                  renderPage={renderPage}
                />
              }
            >
              <PhotoDetails photo={photo} />
            </StageLayout>
            {openDialog === 'edit' && <PhotoEditSheet photo={photo} onClose={closeDialog} />}
          </>
        )}
        <ConfirmDialog
          isVisible={openDialog === 'delete'}
          isDestructive
          title={t('camera.delete.title')}
          message={t('camera.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // A fixed height keeps the pager from being laid out again at each swipe.
  note: {height: 74},
});
