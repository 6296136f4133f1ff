import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  introduction:
    'Heute machst du die Kunst. Zwölf Dinge verstecken sich in den Skulpturen. Finde sie und bau daraus deine eigene Figur.',
  pictureDescription: 'Ein König aus einem Blumentopf, einem Kiesel, einem Teller und zwei Löffeln',
  start: 'Los geht’s',
  privacyNote: 'Kein Konto. Deine Werke bleiben bei dir.',
};
