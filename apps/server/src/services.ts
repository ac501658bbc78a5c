import { createChannelServices } from './agent/enabledChannels';
import { createStoreClients } from './billing/stores/storeClients';
import type { Config } from './config';
import { createDatabase } from './db/database';
import { createSmtpEmailSender } from './email/emailSender';
import { recordFileWrite } from './fileCleanup/recordFileWrite';
import { createEncryptedFileStore } from './files/createEncryptedFileStore';
import { createIdentityClients } from './identity/providers/identityClients';
import { createImportParser } from './imports/parsing/importParser';
import { createLogger, type Logger } from './logging/logger';
import type { Embedder } from './nlp/embedder';
import { createSentenceEncoder } from './nlp/embedding/createSentenceEncoder';
import type { Classifier } from './pipeline/classification/classifier';
import { createClassifier } from './pipeline/classification/createClassifier';
import { createContentParser } from './pipeline/extraction/contentParser';
import { createTesseractOcr } from './pipeline/extraction/images/createTesseractOcr';
import type { Ocr } from './pipeline/extraction/images/ocr';
import { createPageFetcher } from './pipeline/extraction/pages/createPageFetcher';
import type { PageFetcher } from './pipeline/extraction/pages/pageFetcher';
import { createSummarizer } from './pipeline/summaries/createSummarizer';
import type { Summarizer } from './pipeline/summaries/summarizer';
import { createTagger } from './pipeline/tags/createTagger';
import type { Tagger } from './pipeline/tags/tagger';
import { createDatabasePushSender } from './push/pushSender';
import { createProcessPool } from './threads/createProcessPool';
import { systemClock, type Clock } from './time/clock';

/** The services that an entry point can hand in, in place of the production ones. */
export interface ServiceOverrides {
  clock?: Clock;
  logger?: Logger;
  pageFetcher?: PageFetcher;
  ocr?: Ocr;
  embedder?: Embedder;
  tagger?: Tagger;
  classifier?: Classifier;
  summarizer?: Summarizer;
}

export function createServices(
  config: Config,
  overrides: ServiceOverrides = {},
) {
  const processPool = createProcessPool();
  const {
    clock = systemClock,
    logger = createLogger(config.logLevel),
    pageFetcher = createPageFetcher({ allowLoopback: false }),
    ocr = createTesseractOcr(processPool),
    embedder = createSentenceEncoder(),
    tagger = createTagger(),
    classifier = createClassifier(embedder),
    summarizer = createSummarizer(),
  } = overrides;
  const database = createDatabase(config.databaseUrl, logger);

  return {
    config,
    clock,
    logger,
    database,
    fileStore: createEncryptedFileStore(
      config.fileDirectory,
      config.encryptionKey,
      ref => recordFileWrite({ database, logger }, ref),
    ),
    emailSender: createSmtpEmailSender(config.smtp),
    pushSender: createDatabasePushSender(database, clock),
    ...createChannelServices(config),
    identityClients: createIdentityClients(config, clock),
    storeClients: createStoreClients(config.billing),
    pageFetcher,
    processPool,
    contentParser: createContentParser(processPool),
    importParser: createImportParser(processPool, config),
    ocr,
    embedder,
    tagger,
    classifier,
    summarizer,
  };
}

export type Services = ReturnType<typeof createServices>;

export async function closeServices(services: Services): Promise<void> {
  services.emailSender.close();
  services.processPool.close();
  await Promise.all([
    services.contentParser.close(),
    services.embedder.close(),
    services.tagger.close(),
    services.summarizer.close(),
    services.database.close(),
  ]);
}
