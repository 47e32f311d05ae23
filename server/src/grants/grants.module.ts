import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { Grant } from './grant.entity.js';
import { GrantsService } from './grants.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Grant])],
  providers: [GrantsService],
  exports: [GrantsService],
})
export class GrantsModule {}
