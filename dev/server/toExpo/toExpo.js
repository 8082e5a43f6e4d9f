// Mailed links point at the server, but in development Expo serves the screens.
window.location.port = '8081';
