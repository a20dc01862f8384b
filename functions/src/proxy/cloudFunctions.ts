import { FUNCTIONS_REGION } from "@evenway/core";
import type { Express } from "express";
import { getFirestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { createFirestoreIndexStorage } from "../stations/indexStorage";
import { updateStoredIndex } from "../stations/updateStoredIndex";
import { createTflClient } from "../tfl/createTflClient";
import { createProxyHandler } from "./createProxyHandler";
import { readLimits, readTflSettings, readTomtomSettings, tflKey, tomtomKey } from "./params";

let proxyHandler: Express | undefined;

/** A single instance serves all requests, so that its in-memory quota counts are exact. */
export const proxyJourneyRequest = onRequest(
  {
    region: FUNCTIONS_REGION,
    invoker: "public",
    maxInstances: 1,
    concurrency: 250,
    cpu: 1,
    memory: "512MiB",
    secrets: [tflKey, tomtomKey],
  },
  (request, response) => {
    proxyHandler ??= createProxyHandler({
      tfl: readTflSettings(),
      tomtom: readTomtomSettings(),
      limits: readLimits(),
      indexStorage: createFirestoreIndexStorage(getFirestore()),
      logger,
      getCurrentTimeMs: () => Date.now(),
    });
    proxyHandler(request, response);
  },
);

/** Runs at night, because the proxy's quota count does not include its TfL calls. */
export const refreshStationIndex = onSchedule(
  {
    region: FUNCTIONS_REGION,
    schedule: "every day 03:30",
    timeZone: "Europe/London",
    memory: "512MiB",
    timeoutSeconds: 540,
    secrets: [tflKey],
  },
  async () => {
    const limits = readLimits();
    await updateStoredIndex({
      fetchTfl: createTflClient(readTflSettings(), limits),
      indexStorage: createFirestoreIndexStorage(getFirestore()),
      limits,
      logger,
    });
  },
);
