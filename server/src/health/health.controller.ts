import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiServiceUnavailableResponse } from '@nestjs/swagger';
import {
  HealthCheck,
  HealthCheckService,
  TypeOrmHealthIndicator,
  type HealthCheckResult,
} from '@nestjs/terminus';
import { SkipThrottle } from '@nestjs/throttler';

@Controller('health')
@SkipThrottle()
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly databaseIndicator: TypeOrmHealthIndicator,
  ) {}

  @Get()
  @HealthCheck({ noCache: true, swaggerDocumentation: false })
  @ApiOperation({ summary: 'Check the server and its database' })
  @ApiOkResponse({ description: 'The database responds.' })
  @ApiServiceUnavailableResponse({ description: 'The database fails or shutdown has begun.' })
  checkHealth(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([() => this.databaseIndicator.pingCheck('database')]);
  }
}
