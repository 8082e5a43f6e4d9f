// Runs before the first paint, and tells the page's shell which screen is coming and in what colours.
{
  const page = document.documentElement;

  // An error of one of the app's scripts doesn't bubble.
  addEventListener(
    'error',
    ({ target }) => {
      if (!target.defer) return;
      const notices = [...document.querySelectorAll('#shell [lang]')];
      const notice = notices.find(({ lang }) => navigator.language.startsWith(lang)) ?? notices[0];
      if (notice) notice.hidden = false;
    },
    true,
  );

  const { appearance, isSignedIn } = JSON.parse(localStorage.getItem('shell')) ?? {};
  const isTab = /^\/(players|courts|tournaments|ranking|profile)?$/.test(location.pathname);
  if (appearance) page.dataset.appearance = appearance;
  if (isSignedIn) page.dataset.opening = isTab ? 'tab' : 'page';
}
