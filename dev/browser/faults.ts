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
    case "version":
      // A pragma is not copied to storage, so a reload removes the fault.
      database.execSync("PRAGMA user_version = 999");
      return services;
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
