/** How each part of the staff area looks. Its words are the texts `staff.kinds.<kind>`. */
export const KIND_LOOKS = {
  reports: { icon: 'file-tray-full-outline', tone: 'pink' },
  ideas: { icon: 'bulb-outline', tone: 'warning' },
  overview: { icon: 'pie-chart-outline', tone: 'violet' },
  alerts: { icon: 'warning-outline', tone: 'danger' },
  news: { icon: 'newspaper-outline', tone: 'accent' },
  events: { icon: 'calendar-outline', tone: 'violet' },
  menus: { icon: 'restaurant-outline', tone: 'warning' },
  polls: { icon: 'stats-chart-outline', tone: 'success' },
  info: { icon: 'document-text-outline', tone: 'accent' },
  directory: { icon: 'storefront-outline', tone: 'pink' },
  collections: { icon: 'trash-outline', tone: 'success' },
  emergency: { icon: 'call-outline', tone: 'danger' },
  'town-hall': { icon: 'business-outline', tone: 'accent' },
  replies: { icon: 'chatbubbles-outline', tone: 'violet' },
  members: { icon: 'people-outline', tone: 'success' },
};
