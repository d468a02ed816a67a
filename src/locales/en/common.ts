export const common = {
  tabs: {
    shops: 'Shops',
    orders: 'My Orders',
    profile: 'Profile',
    board: 'Orders',
    catalogue: 'Catalogue',
    sales: 'Sales',
    settings: 'Settings',
    partners: 'Partners',
    overview: 'Overview',
    lookup: 'Lookup',
    account: 'Account',
  },
  age: {
    justNow: 'just now',
    minutes: '{{count}} min ago',
    hours: '{{count}} h ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
  },
  notifications: {
    channelName: 'Orders',
    deniedTitle: 'Turn on notifications',
    customerBenefit: 'Know the moment your order is accepted or ready.',
    staffBenefit: 'Never miss an order or a customer waiting outside.',
  },
  links: {
    noPhoneApp: 'This device cannot make calls',
    noMapsApp: 'No maps app is installed',
  },
  notFound: {
    title: 'This page doesn’t exist',
    message: 'The link may be old or incomplete.',
    action: 'Back to home',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be displayed. Your orders are safe.',
  },
};
