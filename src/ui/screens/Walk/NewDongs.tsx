import {defineMessages} from 'react-intl';
import {View} from 'react-native';
import {districtName} from '../../components/DongName';
import {Dot} from '../../components/Dot';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useNewDongs} from '../../hooks/records/visits';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../lib/theme';

const m = defineMessages({
  title: {
    id: 'newDongs.title',
    defaultMessage:
      '{count, plural, =0 {No new dongs} one {# new dong} other {# new dongs}}',
  },
  none: {
    id: 'newDongs.none',
    defaultMessage: 'Each dong is filled in on your first walk through it.',
  },
});

export function NewDongs({walkId}: {walkId: string}) {
  const {t} = useFormat();
  const dongs = useNewDongs(walkId);
  if (!dongs) return null;

  return (
    <Section title={t(m.title, {count: dongs.length})}>
      <View>
        {dongs.length === 0 && <Text variant="detail">{t(m.none)}</Text>}
        {dongs.map(dong => (
          <Row
            key={dong.code}
            leading={<Dot color={colors.fresh} size={14} />}
            title={dong.name}
            detail={districtName(dong.district)}
          />
        ))}
      </View>
    </Section>
  );
}
