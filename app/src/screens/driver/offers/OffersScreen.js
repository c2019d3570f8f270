import { counted } from '@private-driver/core/trip';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ApprovalState } from '../../../components/driver/ApprovalState';
import { Gradient } from '../../../components/ui/Gradient';
import { PagedList } from '../../../components/ui/PagedList';
import { Pills } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, Loaded } from '../../../components/ui/States';
import { useActivityQuery } from '../../../store/accountApi';
import { useOwnDriverQuery } from '../../../store/ownDriverApi';
import { useOffersInfiniteQuery } from '../../../store/tripsApi';
import { IncomingCard } from './IncomingCard';

const ARRIVE_HERE = 'Requests for your service area appear here the moment they are sent.';
const FILTERS = [
  { value: undefined, label: 'All', empty: ['No requests yet', ARRIVE_HERE] },
  { value: 'open', label: 'Open', empty: ['Nothing to quote', ARRIVE_HERE] },
  {
    value: 'quoted',
    label: 'Quoted',
    empty: ['No quotes waiting', 'Open a request and send your price.'],
  },
  {
    value: 'accepted',
    label: 'Accepted',
    empty: ['Nothing to confirm', 'When a passenger accepts your quote, confirm it here.'],
  },
  {
    value: 'booked',
    label: 'Booked',
    empty: ['No bookings yet', 'Confirm an accepted quote to book the trip.'],
  },
  {
    value: 'closed',
    label: 'Closed',
    empty: ['Nothing closed', 'Requests that were cancelled, expired or lost are kept here.'],
  },
];

function OfferList() {
  const [filter, setFilter] = useState();
  const offers = useOffersInfiniteQuery(filter);
  const toConfirm = useActivityQuery().data?.awaitingConfirmation;
  const [title, message] = FILTERS.find(({ value }) => value === filter).empty;

  return (
    <>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="pl-4 pr-8 pt-2"
        >
          <Pills label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        </ScrollView>
        {/* The fade shows that the row goes on. */}
        <View className="pointer-events-none absolute inset-y-0 right-0 w-10">
          <Gradient name="edge" across />
        </View>
      </View>
      <PagedList
        key={filter}
        query={offers}
        renderItem={(offer) => <IncomingCard offer={offer} />}
        empty={<EmptyState icon="pricetags-outline" title={title} message={message} />}
      />
      {toConfirm > 0 && filter !== 'accepted' && (
        <Button
          compact
          icon="flash"
          className="mx-4 my-2"
          label={`${counted(toConfirm, 'quote')} to confirm`}
          onPress={() => setFilter('accepted')}
        />
      )}
    </>
  );
}

export function OffersScreen({ navigation }) {
  const ownDriver = useOwnDriverQuery();
  const hasBookings = useActivityQuery().data?.upcomingBookings > 0;

  return (
    <Screen title="My Offers" scroll={false}>
      <Loaded query={ownDriver}>
        {(driver) => {
          if (driver.status === 'approved') return <OfferList />;
          // Bookings made while approved still bind, so they stay in reach.
          return (
            <>
              <ScrollView contentContainerClassName="grow p-4">
                <ApprovalState driver={driver} onContinue={() => navigation.navigate('Profile')} />
              </ScrollView>
              {hasBookings && <OfferList />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
