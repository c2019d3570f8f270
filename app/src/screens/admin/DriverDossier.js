import { formatPhone } from '@private-driver/core/phone';
import { vehicleRoom } from '@private-driver/core/words/terms';
import { useState } from 'react';
import { View } from 'react-native';
import { AvatarButton } from '../../components/files/AvatarButton';
import { Button } from '../../components/ui/Button';
import { Callout, Failure } from '../../components/ui/Callout';
import { StatusChip } from '../../components/ui/Chip';
import { DocumentRow } from '../../components/driver/DocumentRow';
import { Fact } from '../../components/ui/Fact';
import { Gallery } from '../../components/files/Gallery';
import { PhotoGrid } from '../../components/files/PhotoGrid';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useVerifyDocumentMutation } from './adminApi';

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
            label="Enlarge the photo"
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
        <Fact icon="mail-outline">{email}</Fact>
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

/** Approval verifies every document, so only an approved driver's are verified one by one. */
function Documents({ driver, vehicleId = null }) {
  const [verify, { error, isLoading, originalArgs }] = useVerifyDocumentMutation();
  const documents = driver.documents.filter((document) => document.vehicleId === vehicleId);
  if (documents.length === 0) return <Text tone="muted">No documents</Text>;

  return (
    <>
      <View>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document}>
            {driver.status === 'approved' && !document.verified && (
              <Button
                compact
                variant="secondary"
                label="Verify"
                busy={isLoading && originalArgs.id === document.id}
                onPress={() => verify({ id: document.id })}
              />
            )}
          </DocumentRow>
        ))}
      </View>
      <Failure error={error} />
    </>
  );
}

/** Everything that a driver has handed in. */
export function DriverDossier({ driver }) {
  const { statusReason, missing, vehicles, areas, notes } = driver;
  return (
    <>
      <Identity driver={driver} />
      {statusReason && <Callout tone="muted" title="Reason given" message={statusReason} />}
      {missing.length > 0 && (
        <Callout
          tone="accent"
          title="Missing"
          message={missing.map(({ label }) => label).join(', ')}
        />
      )}
      <Section title="Documents">
        <Documents driver={driver} />
      </Section>
      {vehicles.map(({ id, make, model, seats, luggage, photos }) => (
        <Section key={id} title={`${make} ${model}`}>
          <Fact icon="people-outline">{vehicleRoom({ seats, luggage })}</Fact>
          <Documents driver={driver} vehicleId={id} />
          <PhotoGrid photos={photos} title={`${make} ${model}`} />
        </Section>
      ))}
      {areas.length > 0 && (
        <Section title="Service areas">
          <Text>{areas.map(({ name, level }) => `${name} (${level})`).join(', ')}</Text>
        </Section>
      )}
      {Boolean(notes) && (
        <Section title="Notes">
          <Text>{notes}</Text>
        </Section>
      )}
    </>
  );
}
