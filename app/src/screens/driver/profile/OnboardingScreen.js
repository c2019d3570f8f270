import { DRIVER_DOCUMENTS, missingForReview } from '@private-driver/core/papers';
import { formatPhone } from '@private-driver/core/phone';
import { counted } from '@private-driver/core/trip';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { ApprovalState } from '../../../components/driver/ApprovalState';
import { MenuRow } from '../../../components/ui/MenuRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Loaded } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { useSubmitForReviewMutation } from './onboardingApi';
import { useOwnDriverQuery } from '../../../store/ownDriverApi';
import { DocumentSlots } from './DocumentSlots';
import { ProfileHead } from './ProfileHead';
import { ServiceAreas } from './ServiceAreas';
import { VehicleCard } from './VehicleCard';

const STEPS = missingForReview({ documents: [], areas: [], vehicles: [] }).length;

function Checklist({ missing }) {
  const done = STEPS - missing.length;
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{missing.length ? 'Get ready for review' : 'Ready for review'}</Text>
        <Text tone="accent">
          {done} of {STEPS}
        </Text>
      </View>
      <ProgressBar label="Profile" value={done / STEPS} />
      <Text tone="muted">
        {missing.length
          ? `Still to add: ${missing.map(({ label }) => label).join(', ')}`
          : 'Submit your profile, and we check your documents.'}
      </Text>
      {missing.length > 0 && <Text variant="small">Each step is saved as a draft.</Text>}
    </Card>
  );
}

function SubmitForReview() {
  const [submit, { error, isLoading }] = useSubmitForReviewMutation();
  return (
    <>
      <Failure error={error} />
      <Button label="Submit for review" busy={isLoading} onPress={submit} />
    </>
  );
}

function Profile({ driver, open }) {
  const { status, missing, documents, vehicles } = driver;
  return (
    <>
      <ProfileHead driver={driver} />
      {status !== 'draft' && <ApprovalState driver={driver} />}
      {(status === 'draft' || (status !== 'approved' && missing.length > 0)) && (
        <Checklist missing={missing} />
      )}
      {status === 'approved' && (
        <MenuRow
          icon="share-social-outline"
          title="Invite contacts"
          detail="Each hotel or agency that saves you is a recommendation"
          onPress={open('Invite')}
        />
      )}
      <Section title="Documents">
        <DocumentSlots documents={documents} types={DRIVER_DOCUMENTS} />
      </Section>
      <Section title="Service areas">
        <ServiceAreas areas={driver.areas} />
      </Section>
      <Section title="Fleet">
        {vehicles.length === 1 ? (
          <VehicleCard vehicle={vehicles[0]} documents={documents} />
        ) : (
          <MenuRow
            icon={vehicles.length ? 'car-sport-outline' : 'add'}
            title={vehicles.length ? counted(vehicles.length, 'vehicle') : 'Add your vehicle'}
            detail="With insurance, registration and photos"
            onPress={open(vehicles.length ? 'Fleet' : 'Vehicle')}
          />
        )}
      </Section>
      <Section title="About you">
        <View>
          <MenuRow
            icon="person-outline"
            title="Name and phone"
            detail={formatPhone(driver.phone) ?? 'Add your phone number'}
            onPress={open('EditProfile')}
          />
          <MenuRow
            icon="logo-paypal"
            title="PayPal ID"
            detail={driver.paypalId ?? 'Optional. Add it to be paid in advance'}
            onPress={open('Paypal')}
          />
          <MenuRow
            icon="create-outline"
            title="Notes"
            detail={driver.notes ? 'Shown on your profile' : 'Optional. Languages and services'}
            onPress={open('Notes')}
          />
        </View>
      </Section>
    </>
  );
}

/** The driver's checklist until approval, and from then on the place to edit all of it. */
export function OnboardingScreen({ navigation }) {
  const query = useOwnDriverQuery();
  const { status, missing } = query.currentData ?? {};
  const open = (screen) => () => navigation.navigate(screen);
  const maySubmit = status === 'draft' || status === 'rejected';

  return (
    // The key drops a refusal that lists something which has since been added.
    <Screen title="Profile" footer={maySubmit && <SubmitForReview key={missing.length} />}>
      <Loaded query={query}>{(driver) => <Profile driver={driver} open={open} />}</Loaded>
    </Screen>
  );
}
