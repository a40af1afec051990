/** Text that the operating system displays: permission prompts and Android's widgets. */
export const system = {
  healthReadUsage: 'Your weights are copied into your log, so that you need not type them.',
  healthWriteUsage: 'The weights that you log are added to Apple Health.',
  smallWidget: { label: 'Next shot', description: 'The days until your next shot.' },
  mediumWidget: {
    label: 'Next and last shot',
    description: 'Your next and last shot, with a Log Shot button.',
  },
  widgetAsOf: (dateTime: string) => `As of ${dateTime}`,
};
