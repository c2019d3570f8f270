import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ApprovalState } from '../../../components/driver/ApprovalState';
import { PaperWarnings } from '../../../components/driver/PaperWarnings';
import { Button } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, Loaded } from '../../../components/ui/States';
import { useActivityQuery } from '../../../store/accountApi';
import { useOwnDriverQuery } from '../../../store/ownDriverApi';
import { useOffersInfiniteQuery } from '../../../store/tripsApi';
import { Agenda } from './Agenda';
import { FilterBar } from './FilterBar';
import { IncomingCard } from './IncomingCard';
import { SkippedNote } from './Skipping';

function emptyWords(filter = 'all') {
  const arriveHere = t`Requests for your service area appear here the moment they are sent.`;
  const [title, message] = {
    all: [t`No requests yet`, arriveHere],
    open: [t`Nothing to quote`, arriveHere],
    quoted: [t`No quotes waiting`, t`Open a request and send your price.`],
    accepted: [t`Nothing to confirm`, t`When a passenger accepts your quote, confirm it here.`],
    closed: [t`Nothing closed`, t`Requests that were cancelled, expired or lost are kept here.`],
  }[filter];
  return { title, message };
}

function OfferList({ filter, driver, openId, onOpen }) {
  const navigation = useNavigation();
  const query = useOffersInfiniteQuery(filter);
  const [skipped, setSkipped] = useState(null);
  return (
    <>
      <PagedList
        query={query}
        header={<PaperWarnings driver={driver} onOpen={() => navigation.navigate('Profile')} />}
        renderItem={(offer) => (
          <IncomingCard
            offer={offer}
            isOpen={openId === undefined ? undefined : offer.id === openId}
            onOpen={onOpen}
            onSkipped={setSkipped}
          />
        )}
        empty={<EmptyState icon="pricetags-outline" {...emptyWords(filter)} />}
      />
      {/* The unfiltered list keeps a skipped offer in its place, with its own Undo. */}
      {skipped && filter === 'open' && (
        <View className="px-4 py-2">
          <SkippedNote key={skipped.id} offer={skipped} onUndone={() => setSkipped(null)} />
        </View>
      )}
    </>
  );
}

function FilteredOffers(props) {
  const [filter, setFilter] = useState();
  const count = useActivityQuery().data?.awaitingConfirmation;
  return (
    <>
      <FilterBar value={filter} onChange={setFilter} />
      {filter === 'booked' ? (
        <Agenda {...props} />
      ) : (
        <OfferList key={filter} filter={filter} {...props} />
      )}
      {count > 0 && filter !== 'accepted' && (
        <Button
          compact
          icon="flash"
          className="mx-4 my-2"
          label={plural(count, { one: '# quote to confirm', other: '# quotes to confirm' })}
          onPress={() => setFilter('accepted')}
        />
      )}
    </>
  );
}

/** Bookings made while approved are on hold, and then get most of the room. */
function NotApproved({ driver, ...props }) {
  const navigation = useNavigation();
  const hasBookings = useActivityQuery().data?.upcomingBookings > 0;
  const onContinue = hasBookings ? undefined : () => navigation.navigate('Profile');
  return (
    <>
      <ScrollView
        tabIndex={0}
        className={hasBookings ? 'max-h-40 grow-0' : undefined}
        contentContainerClassName="grow p-4"
      >
        <ApprovalState driver={driver} onContinue={onContinue} />
      </ScrollView>
      {hasBookings && <Agenda {...props} />}
    </>
  );
}

/** The driver's list. Beside an editor, `openId` is the offer that it shows, or null. */
export function MyOffers(props) {
  const ownDriver = useOwnDriverQuery();

  return (
    <Screen title={t`My Offers`} scroll={false}>
      <Loaded query={ownDriver}>
        {(driver) => {
          if (driver.status === 'approved') return <FilteredOffers driver={driver} {...props} />;
          return <NotApproved driver={driver} {...props} />;
        }}
      </Loaded>
    </Screen>
  );
}
