// Node has no picker or share sheet. transfer.ts drives these stand-ins.
jest.mock('../../src/native/files', () => ({pickFiles: jest.fn()}));
jest.mock('../../src/native/share', () => ({shareFile: jest.fn()}));
