// Jest has no native networking, so Node's stands in behind the two interfaces that React Native offers.
Object.assign(globalThis, {
  WebSocket: jest.requireActual('../../node_modules/ws/index.js'),
  XMLHttpRequest: jest.requireActual('xmlhttprequest-ssl'),
});
