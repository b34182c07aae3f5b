/** How each state of a booking is drawn. */
export const STATE_LOOKS = {
  requested: { tone: 'warning', icon: 'schedule' },
  confirmed: { tone: 'brand', icon: 'check-circle' },
  declined: { tone: 'neutral', icon: 'event-busy' },
  cancelled: { tone: 'neutral', icon: 'event-busy' },
  completed: { tone: 'neutral', icon: 'check' },
};
