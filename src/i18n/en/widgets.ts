export const widgets = {
  title: 'Widgets',
  preview: 'Live preview',
  previewNote:
    'Widgets keep counting without the app being opened, and change as soon as you log or skip a dose.',
  howToAdd: 'How to add one',
  homeScreen: 'Home screen',
  homeScreenSteps: {
    ios: 'Touch and hold an empty spot, tap Edit, then Add Widget, and choose Injection Diary.',
    android: 'Touch and hold an empty spot, tap Widgets, and choose Injection Diary.',
  },
  lockScreen: 'Lock screen',
  lockScreenSteps: {
    ios: 'Touch and hold the lock screen, tap Customize, then tap the area by the clock.',
    android:
      'If your phone offers lock screen widgets, switch them on in its display settings and add Injection Diary there.',
  },
};
