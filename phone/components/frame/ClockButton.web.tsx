/** The phone's time picker draws nothing in a browser, where the time is typed. */
export const ClockButton = () => null;
