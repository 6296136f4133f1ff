import { router } from 'expo-router';

// `navigate` ignores a route that is already on top, so a double tap opens one screen.

export function returnToStudio(): void {
  router.dismissTo('/studio');
}

export function openCreationDetail(creationId: string): void {
  router.navigate(`/creation/${creationId}`);
}

/** Removes the Workshop and the form from the stack, so that Back leads to the Studio. */
export function openSignedCreation(creationId: string): void {
  returnToStudio();
  router.navigate(`/creation/${creationId}?signed=1`);
}

export function openSignForm(creationId: string): void {
  router.navigate(`/sign/${creationId}`);
}

export function openRenameForm(creationId: string): void {
  router.navigate(`/rename/${creationId}`);
}

export function openPostcard(creationId: string): void {
  router.navigate(`/postcard/${creationId}`);
}

export function openRoomView(creationId: string): void {
  router.navigate(`/room/${creationId}`);
}
