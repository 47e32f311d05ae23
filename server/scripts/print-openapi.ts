import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

import { AppModule } from '../src/app.module.js';

// Preview mode instantiates no provider, so it needs no configuration or database.
const app = await NestFactory.create(AppModule, { preview: true, logger: ['error'] });
const metadata = new DocumentBuilder()
  .setTitle('Jadeline server')
  .setDescription('Verifies store purchases and holds the record of retained grants.')
  .setVersion('1')
  .build();
const document = SwaggerModule.createDocument(app, metadata, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
console.log(JSON.stringify(document, null, 2));
await app.close();
