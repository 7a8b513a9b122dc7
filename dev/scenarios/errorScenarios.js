export const RENDER_ERROR_MESSAGE = 'Injected DeviceInfo.getVersion failure';

/** A first launch on which the About screen throws while it renders. */
export async function renderError(environment) {
  const { launchServices } = environment;
  const DeviceInfo = {
    getVersion() {
      throw new Error(RENDER_ERROR_MESSAGE);
    },
  };
  environment.launchServices = libraries =>
    launchServices({ ...libraries, DeviceInfo });
}
