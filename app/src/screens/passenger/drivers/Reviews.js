import { plural, t } from '@lingui/core/macro';
import { formatDay } from '@private-driver/core/words/time';
import { italianDay } from '@private-driver/core/time';
import { formatRating } from '@private-driver/core/words/rating';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Icon } from '../../../components/ui/Icon';
import { usePagedItems } from '../../../components/ui/PagedList';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useReviewsInfiniteQuery } from '../../../store/driversApi';

const STARS = [5, 4, 3, 2, 1];

const starsLine = (count) => plural(count, { one: '# star', other: '# stars' });
const reviewsLine = (count) => plural(count, { one: '# review', other: '# reviews' });

function Spread({ driver: { ratingAvg, ratingCount, ratingSpread } }) {
  return (
    <View className="flex-row items-center gap-5">
      <View className="items-center">
        <Text variant="hero">{formatRating(ratingAvg)}</Text>
        <Text variant="small">{reviewsLine(ratingCount)}</Text>
      </View>
      <View className="flex-1">
        {STARS.map((stars) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={`${starsLine(stars)}: ${reviewsLine(ratingSpread[stars - 1])}`}
            className="flex-row items-center gap-2"
          >
            <Text variant="small" className="min-w-3">
              {stars}
            </Text>
            <View className="h-1.5 flex-1 rounded-pill bg-control">
              <View
                className="h-full rounded-pill bg-accent"
                style={{ width: `${(100 * ratingSpread[stars - 1]) / ratingCount}%` }}
              />
            </View>
            <Text variant="small" className="min-w-8">
              {ratingSpread[stars - 1]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Review({ review: { passengerName, stars, text, createdAt } }) {
  return (
    <View className="gap-1 border-t border-hairline pt-3">
      <View accessible role="img" aria-label={starsLine(stars)} className="flex-row gap-0.5">
        {STARS.map((_, index) => (
          <Icon key={index} name="star" size={14} tone={index < stars ? 'accent' : 'outline'} />
        ))}
      </View>
      {Boolean(text) && <Text>{text}</Text>}
      <Text variant="small">
        {`${passengerName} · ${formatDay(italianDay(createdAt), 'month')}`}
      </Text>
    </View>
  );
}

export function Reviews({ driver }) {
  const query = useReviewsInfiniteQuery(driver.id, { skip: !driver.reviewsCursor });
  const reviews = usePagedItems(query) ?? driver.reviews;

  return (
    <Section title={t`Reviews`}>
      {driver.ratingCount > 0 ? (
        <Spread driver={driver} />
      ) : (
        <Text tone="muted">{t`No reviews yet. Only passengers of a completed trip can leave one.`}</Text>
      )}
      {reviews.map((review) => (
        <Review key={review.id} review={review} />
      ))}
      <Failure error={query.error} />
      {query.hasNextPage && (
        <Button
          compact
          variant="quiet"
          label={t`More reviews`}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
