export { TestClock } from './testClock';
export { RecordingSocket } from './recordingSocket';
export { type Answer, TestClient, TestPerson } from './testClient';
export { startTestServer, type TestServer } from './testServer';
