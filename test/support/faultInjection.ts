import { createNodeFileStorage } from './nodeFileStorage';
import { openNodeDatabase } from './nodePlatform';

const READ_ONLY_STATEMENT = /^\s*(SELECT|ROLLBACK)/;

/**
 * Wraps the file storage and the database so that the write with a given index fails. In mode
 * `crash` every later call fails too, as if the process had ended; in mode `error` only that one.
 * A failing file write leaves half of its bytes behind.
 */
export function createFaultInjector(rootDirectory) {
  const files = createNodeFileStorage(rootDirectory);
  const connection = openNodeDatabase(rootDirectory);
  const writeNames = [];
  let fault = null;
  let hasCrashed = false;

  function guardRead(operation) {
    return async (...parameters) => {
      if (hasCrashed) {
        throw new Error('Injected fault: the process has crashed');
      }
      return operation(...parameters);
    };
  }

  function guardWrite(name, operation, partialOperation = undefined) {
    return guardRead(async (...parameters) => {
      const writeIndex = writeNames.push(name) - 1;
      if (writeIndex === fault?.writeIndex) {
        hasCrashed = fault.mode === 'crash';
        await partialOperation?.(...parameters);
        throw new Error(`Injected fault at write ${writeIndex}: ${name}`);
      }
      return operation(...parameters);
    });
  }

  function guardSql(operation) {
    return (sql, parameters) => {
      const guardedOperation = READ_ONLY_STATEMENT.test(sql)
        ? guardRead(operation)
        : guardWrite(sql.trim().slice(0, 40), operation);
      return guardedOperation(sql, parameters);
    };
  }

  const getFirstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

  return {
    writeNames,

    /** Restarts the write count. With null, writes are only counted. */
    setFault(newFault) {
      writeNames.length = 0;
      fault = newFault;
    },

    platform: {
      openDatabase: async () => ({
        execAsync: guardSql(connection.execAsync),
        runAsync: guardSql(connection.runAsync),
        getAllAsync: guardSql(connection.getAllAsync),
        closeAsync: connection.closeAsync,
      }),
      files: {
        ...files,
        importFile: guardWrite('importFile', files.importFile),
        copyFile: guardWrite('copyFile', files.copyFile),
        deletePath: guardWrite('deletePath', files.deletePath),
        writeBytes: guardWrite('writeBytes', files.writeBytes, (path, bytes) =>
          files.writeBytes(path, getFirstHalf(bytes)),
        ),
        openWriter: guardWrite('openWriter', async (path) => {
          const { writeChunk, close } = await files.openWriter(path);
          return {
            close,
            writeChunk: guardWrite('writeChunk', writeChunk, (bytes) =>
              writeChunk(getFirstHalf(bytes)),
            ),
          };
        }),
      },
    },
  };
}
