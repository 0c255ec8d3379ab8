import {Image} from 'expo-image';
import {defineMessages} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Dock} from '../../components/Dock';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../lib/theme';
import type {ScreenProps} from '../../routes/params';
import {titles} from '../../routes/titles';

const m = defineMessages({
  remove: {id: 'photo.remove', defaultMessage: 'Remove photo'},
});

export function PhotoScreen({route, navigation}: ScreenProps<'Photo'>) {
  const {t} = useFormat();
  return (
    <>
      <Image
        accessibilityLabel={t(titles.Photo)}
        source={route.params.photo.uri}
        cachePolicy="memory"
        contentFit="contain"
        style={styles.photo}
      />
      <Dock>
        <Button
          kind="dangerOutline"
          icon="delete-outline"
          label={t(m.remove)}
          onPress={() => navigation.navigate('RemovePhoto', route.params)}
        />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  photo: {flex: 1, backgroundColor: colors.panel},
});
