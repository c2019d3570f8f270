import { t } from '@lingui/core/macro';
import { formatEmail } from '@private-driver/core/email';
import { formatPhone } from '@private-driver/core/phone';
import { languagesLine } from '@private-driver/core/words/languages';
import { profilePartName } from '@private-driver/core/words/papers';
import { vehicleName, vehicleRoom } from '@private-driver/core/words/terms';
import { useState } from 'react';
import { View } from 'react-native';
import { AvatarButton } from '../../components/files/AvatarButton';
import { Callout } from '../../components/ui/Callout';
import { StatusChip } from '../../components/ui/Chip';
import { areaLevelName } from '../../components/driver/areaLevels';
import { Fact } from '../../components/ui/Fact';
import { Gallery } from '../../components/files/Gallery';
import { PhotoGrid } from '../../components/files/PhotoGrid';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { DossierDocuments } from './DossierDocuments';
import { ProfileChanges } from './ProfileChanges';

function Identity({ driver }) {
  const { displayName, photoUrl, status, email, phone, paypalId } = driver;
  const [enlarged, setEnlarged] = useState(false);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4">
        {photoUrl && (
          <AvatarButton
            driver={driver}
            icon="expand"
            label={t`Enlarge the photo`}
            onPress={() => setEnlarged(true)}
          />
        )}
        <View className="flex-1 items-start gap-1.5">
          <Text variant="heading" className="max-w-full">
            {displayName}
          </Text>
          <StatusChip status={status} />
        </View>
      </View>
      <View className="gap-1.5">
        <Fact icon="mail-outline">{formatEmail(email)}</Fact>
        {phone && <Fact icon="call-outline">{formatPhone(phone)}</Fact>}
        {paypalId && <Fact icon="logo-paypal">{paypalId}</Fact>}
      </View>
      {enlarged && (
        <Gallery
          photos={[photoUrl]}
          index={0}
          title={displayName}
          onClose={() => setEnlarged(false)}
        />
      )}
    </View>
  );
}

/** Everything that a driver has handed in. `revision` is the one that the reader began with. */
export function DriverDossier({ driver, revision }) {
  const { statusReason, missing, vehicles, areas, languages, notes } = driver;
  return (
    <>
      <Identity driver={driver} />
      {statusReason && <Callout tone="muted" title={t`Reason given`} message={statusReason} />}
      <ProfileChanges driver={driver} />
      {missing.length > 0 && (
        <Callout
          tone="accent"
          title={t`Missing`}
          message={missing.map(({ key }) => profilePartName(key)).join(', ')}
        />
      )}
      <Section title={t`Documents`}>
        <DossierDocuments driver={driver} revision={revision} />
      </Section>
      {vehicles.map((vehicle) => (
        <Section key={vehicle.id} title={vehicleName(vehicle)}>
          <Fact icon="people-outline">{vehicleRoom(vehicle)}</Fact>
          {Boolean(vehicle.plate) && <Fact icon="car-outline">{vehicle.plate}</Fact>}
          <DossierDocuments driver={driver} vehicleId={vehicle.id} revision={revision} />
          <PhotoGrid photos={vehicle.photos} title={vehicleName(vehicle)} />
        </Section>
      ))}
      {areas.length > 0 && (
        <Section title={t`Service areas`}>
          <Text>
            {areas
              .map(({ name, level }) => `${name} (${areaLevelName(level).toLowerCase()})`)
              .join(', ')}
          </Text>
        </Section>
      )}
      {languages?.length > 0 && (
        <Section title={t`Languages`}>
          <Text>{languagesLine(languages)}</Text>
        </Section>
      )}
      {Boolean(notes) && (
        <Section title={t`Notes`}>
          <Text>{notes}</Text>
        </Section>
      )}
    </>
  );
}
