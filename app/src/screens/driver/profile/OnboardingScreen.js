import { plural, t } from '@lingui/core/macro';
import { DRIVER_DOCUMENTS } from '@private-driver/core/papers';
import { formatPhone } from '@private-driver/core/phone';
import { languagesLine } from '@private-driver/core/words/languages';
import { View } from 'react-native';
import { ApprovalState } from '../../../components/driver/ApprovalState';
import { PaperWarnings } from '../../../components/driver/PaperWarnings';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Loaded } from '../../../components/ui/States';
import { useOwnDriverQuery } from '../../../store/ownDriverApi';
import { BaseRow } from './BaseRow';
import { DocumentSlots } from './DocumentSlots';
import { ProfileHead } from './ProfileHead';
import { ServiceAreas } from './ServiceAreas';
import { Checklist, SubmitForReview } from './Submission';
import { VehicleCard } from './VehicleCard';

function Profile({ driver, open }) {
  const { status, missing, documents, vehicles, languages } = driver;
  const count = vehicles.length;
  return (
    <>
      <ProfileHead driver={driver} />
      {status !== 'draft' && <ApprovalState driver={driver} />}
      <PaperWarnings driver={driver} />
      {(status === 'draft' || (status !== 'approved' && missing.length > 0)) && (
        <Checklist missing={missing} />
      )}
      {status === 'approved' && (
        <MenuRow
          icon="share-social-outline"
          title={t`Invite contacts`}
          detail={t`Each hotel or agency that saves you is a recommendation`}
          onPress={open('Invite')}
        />
      )}
      <Section title={t`Documents`}>
        <DocumentSlots documents={documents} types={DRIVER_DOCUMENTS} />
      </Section>
      <Section title={t`Service areas`}>
        <ServiceAreas areas={driver.areas} />
        <BaseRow driver={driver} />
      </Section>
      <Section title={t`Fleet`}>
        {vehicles.length === 1 ? (
          <VehicleCard vehicle={vehicles[0]} documents={documents} />
        ) : (
          <MenuRow
            icon={vehicles.length ? 'car-sport-outline' : 'add'}
            title={
              vehicles.length
                ? plural(count, { one: '# vehicle', other: '# vehicles' })
                : t`Add your vehicle`
            }
            detail={t`With insurance, registration and photos`}
            onPress={open(vehicles.length ? 'Fleet' : 'Vehicle')}
          />
        )}
      </Section>
      <Section title={t`About you`}>
        <View>
          <MenuRow
            icon="person-outline"
            title={t`Name and phone`}
            detail={formatPhone(driver.phone) ?? t`Add your phone number`}
            onPress={open('EditProfile')}
          />
          <MenuRow
            icon="language-outline"
            title={t`Languages`}
            detail={
              languages?.length ? languagesLine(languages) : t`Optional. Shown on your quotes`
            }
            onPress={open('Languages')}
          />
          <MenuRow
            icon="logo-paypal"
            title={t`PayPal ID`}
            detail={driver.paypalId ?? t`Optional. Add it to be paid in advance`}
            onPress={open('Paypal')}
          />
          <MenuRow
            icon="create-outline"
            title={t`Notes`}
            detail={driver.notes ? t`Shown on your profile` : t`Optional. Experience and services`}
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
    <Screen title={t`Profile`} footer={maySubmit && <SubmitForReview key={missing.length} />}>
      <Loaded query={query}>{(driver) => <Profile driver={driver} open={open} />}</Loaded>
    </Screen>
  );
}
