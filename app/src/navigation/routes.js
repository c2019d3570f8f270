// Every screen, by who can reach it. `screen` is its export from screens/first.js or index.js,
// and `path` its address under /app/ in a browser and in links.

const accountTab = { name: 'Account', screen: 'AccountScreen', path: 'account', icon: 'person' };
const invite = { name: 'Invited', screen: 'InvitedScreen', path: 'invite/:code' };
const account = [
  { name: 'EditProfile', screen: 'EditProfileScreen', path: 'account/profile' },
  { name: 'Password', screen: 'PasswordScreen', path: 'account/password' },
  { name: 'Credits', screen: 'CreditsScreen', path: 'account/credits' },
];
const chat = { name: 'Chat', screen: 'ChatScreen', path: 'chat/:requestId/:driverId' };

export const AUDIENCES = {
  visitor: {
    stack: [
      { name: 'Welcome', screen: 'WelcomeScreen', path: '' },
      { name: 'SignIn', screen: 'SignInScreen', path: 'sign-in' },
      { name: 'SignUp', screen: 'SignUpScreen', path: 'sign-up' },
      { name: 'Code', screen: 'CodeScreen', path: 'code' },
      invite,
    ],
  },
  newcomer: {
    stack: [{ name: 'RoleChoice', screen: 'RoleChoiceScreen', path: 'start' }],
  },
  passenger: {
    hasNotices: true,
    tabs: [
      { name: 'Home', screen: 'HomeScreen', path: '', icon: 'home' },
      {
        name: 'Requests',
        screen: 'RequestsScreen',
        path: 'requests',
        icon: 'receipt',
        badge: (activity) => activity.unreadMessages,
      },
      { name: 'Favourites', screen: 'FavouritesScreen', path: 'favourites', icon: 'heart' },
      accountTab,
    ],
    stack: [
      { name: 'RouteStep', screen: 'RouteStepScreen', path: 'new/route' },
      { name: 'DetailsStep', screen: 'DetailsStepScreen', path: 'new/details' },
      { name: 'RecipientsStep', screen: 'RecipientsStepScreen', path: 'new/drivers' },
      { name: 'Request', screen: 'RequestScreen', path: 'requests/:requestId' },
      { name: 'Compare', screen: 'CompareScreen', path: 'requests/:requestId/compare' },
      { name: 'Payment', screen: 'PaymentScreen', path: 'requests/:requestId/pay' },
      { name: 'Rate', screen: 'RateScreen', path: 'requests/:requestId/rate' },
      { name: 'Driver', screen: 'DriverScreen', path: 'drivers/:driverId' },
      chat,
      invite,
      ...account,
    ],
  },
  driver: {
    hasNotices: true,
    tabs: [
      {
        name: 'Offers',
        screen: 'OffersScreen',
        path: '',
        icon: 'pricetags',
        badge: (activity) =>
          activity.unseenOffers + activity.awaitingConfirmation + activity.unreadMessages,
      },
      { name: 'Fleet', screen: 'FleetScreen', path: 'fleet', icon: 'car-sport' },
      { name: 'Profile', screen: 'OnboardingScreen', path: 'profile', icon: 'id-card' },
      accountTab,
    ],
    stack: [
      { name: 'Offer', screen: 'OfferScreen', path: 'offers/:requestId' },
      chat,
      { name: 'Vehicle', screen: 'VehicleScreen', path: 'vehicle/:vehicleId?' },
      { name: 'Paypal', screen: 'PaypalScreen', path: 'profile/paypal' },
      { name: 'Notes', screen: 'NotesScreen', path: 'profile/notes' },
      { name: 'Base', screen: 'BaseScreen', path: 'profile/base' },
      { name: 'Languages', screen: 'LanguagesScreen', path: 'profile/languages' },
      { name: 'Rates', screen: 'RatesScreen', path: 'rates/:vehicleId' },
      { name: 'Invite', screen: 'InviteScreen', path: 'share' },
      invite,
      ...account,
    ],
  },
  admin: {
    tabs: [
      { name: 'Review', screen: 'ReviewQueueScreen', path: '', icon: 'shield-checkmark' },
      { name: 'Accounts', screen: 'UsersScreen', path: 'accounts', icon: 'people' },
      accountTab,
    ],
    stack: [
      { name: 'DriverReview', screen: 'DriverReviewScreen', path: 'review/:driverId' },
      ...account,
    ],
  },
};

export const audienceOf = (user) => (user ? (user.role ?? 'newcomer') : 'visitor');
