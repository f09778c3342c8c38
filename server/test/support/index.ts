export { TestClock } from './testClock';
export { RecordingSocket } from './recordingSocket';
export { TestClient, TestPerson } from './testClient';
export { startTestServer, type TestServer } from './testServer';
