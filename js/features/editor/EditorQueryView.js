import {StyleSheet, View} from 'react-native';
import {ContentColumn} from '../../components/Screen';
import {ConnectionBanner, ServerDataView} from '../../components/ServerDataView';
import {spacing} from '../../theme';

/** Renders children(data) once the server has answered query, under a banner if the data may be out of date. */
export function EditorQueryView({query, skeleton, children}) {
  return (
    <View style={styles.content}>
      <ServerDataView data={query.data ?? null} serverQuery={query} skeleton={skeleton}>
        {(data) => (
          <>
            <ContentColumn>
              <ConnectionBanner serverQuery={query} style={styles.banner} />
            </ContentColumn>
            {children(data)}
          </>
        )}
      </ServerDataView>
    </View>
  );
}

const styles = StyleSheet.create({content: {flex: 1}, banner: {marginBottom: spacing.sm}});
