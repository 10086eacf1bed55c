import type { Services } from "@/services/services";

import { isWriteStatement, observeStatements } from "../observeStatements";

function throwInjectedFault(): never {
  throw new Error("Fault injected by the fault URL parameter");
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** Returns services with the named fault, so that the preview can show error and busy states. */
export function injectFault(faultName: string | null, services: Services): Services {
  const database = services.openDatabase();

  function failStatements(isFailing: (source: string) => boolean): Services {
    const failingDatabase = observeStatements(database, (source) => {
      if (isFailing(source)) throwInjectedFault();
    });
    return { ...services, openDatabase: () => failingDatabase };
  }

  switch (faultName) {
    case "open":
      return { ...services, openDatabase: throwInjectedFault };
    case "version": {
      // The version is the only row that the app reads from a newer database.
      const getFirstSync = <Row>() => ({ user_version: 999 }) as Row;
      return { ...services, openDatabase: () => ({ ...database, getFirstSync }) };
    }
    case "read":
      return failStatements((source) => source.startsWith("SELECT"));
    case "write":
      return failStatements(
        (source) => isWriteStatement(source) && !source.includes("entitlement"),
      );
    case "print":
      return { ...services, pdfPrinter: { printHtml: throwInjectedFault } };
    case "hang":
      return { ...services, sharing: { ...services.sharing, shareFile: createPendingPromise } };
    default:
      return services;
  }
}
